import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { screens, tabs } from './routes';

/** A tab's path is the first segment of its screen's path, under `tabs/`. */
const tabPaths = Object.fromEntries(
  tabs.map(({ name, path }) => [name, `tabs/${path.split('/')[0]}`]),
);
const screenPaths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...screenPaths } },
} as LinkingOptions<ParamListBase>;

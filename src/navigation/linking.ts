import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { screens, tabs } from './routes';

/** A tab's path is the first segment of its screen's path, under `tabs/`. */
const tabPaths = Object.fromEntries(
  tabs.map(({ name, path }) => [name, `tabs/${path.split('/')[0]}`]),
);
const screenPaths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export function createLinking() {
  let hasReadLaunchUrl = false;
  return {
    prefixes: [createURL('/')],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...screenPaths } },
    // The navigator mounts again at each sign-in and unlock, and the system keeps returning the launch URL.
    getInitialURL() {
      if (hasReadLaunchUrl) return null;
      hasReadLaunchUrl = true;
      return getInitialURL();
    },
  } as LinkingOptions<ParamListBase>;
}

import '@/i18n';
import { render, screen } from '@testing-library/react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext } from '@/contexts/PaneContext';
import { TAB_BAR_HEIGHT } from '@/theme/metrics';
import { Screen } from './Screen';
import { Text } from './Text';

const BOTTOM_INSET = 34;

it.each([
  { isAboveTabBar: false, expectedOffset: BOTTOM_INSET },
  { isAboveTabBar: true, expectedOffset: BOTTOM_INSET + TAB_BAR_HEIGHT },
])(
  'leaves no gap between the footer and the keyboard, isAboveTabBar=$isAboveTabBar',
  ({ isAboveTabBar, expectedOffset }) => {
    jest
      .mocked(useSafeAreaInsets)
      .mockReturnValue({ top: 0, left: 0, right: 0, bottom: BOTTOM_INSET });

    render(
      <PaneContext value={{ kind: 'single', isAboveTabBar }}>
        <Screen footer={<Text>Submit</Text>} />
      </PaneContext>,
    );

    const footers = screen
      .UNSAFE_getAllByType(KeyboardStickyView)
      .filter(({ props }) => props.offset);
    expect(footers[0]?.props.offset).toEqual({ opened: expectedOffset });
  },
);

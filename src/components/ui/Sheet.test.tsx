import '@/i18n';
import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { GUTTER } from '@/theme/metrics';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

function Sheets({ titles, onClose }: { titles: string[]; onClose?(title: string): void }) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={() => onClose?.(title)} />
      ))}
    </SheetProvider>
  );
}

function renderSheets(titles: string[]) {
  render(<Sheets titles={titles} />);
  fireEvent(screen.getByText('Screen'), 'layout', {
    nativeEvent: { layout: { height: WINDOW_HEIGHT } },
  });
}

function finishOpening() {
  for (const sheet of screen.UNSAFE_getAllByType(BottomSheetModal))
    act(() => sheet.props.onChange(0));
}

const getContents = () => screen.getAllByTestId('sheet-content', { includeHiddenElements: true });

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useKeyboardState).mockReturnValue(KEYBOARD_HEIGHT);
});

describe('with the keyboard open', () => {
  function focusInput(layout: { y: number; height: number }) {
    const input = {
      measureLayout: (_parent: unknown, onSuccess: (...layout: number[]) => void) =>
        onSuccess(0, layout.y, 300, layout.height),
    };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
    fireEvent(screen.getByTestId('sheet-content'), 'focus');
    return screen.UNSAFE_getByType(ScrollView).instance.scrollTo;
  }

  it('extends the content by the height of the keyboard', () => {
    renderSheets(['Shift']);

    expect(getContents()[0]).toHaveStyle({ paddingBottom: GUTTER + KEYBOARD_HEIGHT });
  });

  it('leaves a covered sheet at its height', () => {
    renderSheets(['Shift', 'Position']);

    finishOpening();

    expect(getContents()[0]).toHaveStyle({ paddingBottom: GUTTER });
  });

  it('scrolls to an input that the keyboard covers', () => {
    renderSheets(['Shift']);

    const scrollTo = focusInput({ y: 600, height: 50 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 230 });
  });

  it('does not scroll to an input that is visible', () => {
    renderSheets(['Shift']);

    const scrollTo = focusInput({ y: 100, height: 50 });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('for a screen reader', () => {
  it('hides the screen behind an open sheet', () => {
    renderSheets(['Shift']);

    finishOpening();

    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('exposes the screen again when the sheet closes', () => {
    renderSheets(['Shift']);
    finishOpening();

    screen.rerender(<Sheets titles={[]} />);

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });
});

it('dismisses a sheet that unmounts before it has opened', () => {
  renderSheets(['Shift']);
  const dismiss = jest.spyOn(screen.UNSAFE_getByType(BottomSheetModal).instance, 'dismiss');

  screen.rerender(<Sheets titles={[]} />);

  expect(dismiss).toHaveBeenCalled();
});

it("gives Android's back button to the sheet that opened last, wherever it is in the tree", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheets titles={['Shift']} onClose={onClose} />);
  screen.rerender(<Sheets titles={['Position', 'Shift']} onClose={onClose} />);

  const [, newestListener] = addListener.mock.lastCall!;
  newestListener({} as never);

  expect(onClose.mock.calls).toEqual([['Position']]);
});

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { setWindowSize } from '../../test/device';
import { ListDetail } from './ListDetail';

const Stack = createNativeStackNavigator();

function Stores({ isEmpty }: { isEmpty: boolean }) {
  const list = isEmpty ? (
    <EmptyState icon="home" title="No stores yet" message="" />
  ) : (
    <Text>Riverside</Text>
  );
  return (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Stores">
          {() => (
            <ListDetail
              renderList={() => list}
              renderDetail={() => null}
              placeholder={{ icon: 'home', title: 'Choose a store', message: '' }}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

beforeEach(() => setWindowSize('tablet'));

it('does not ask for a selection beside an empty list', () => {
  render(<Stores isEmpty />);

  expect(screen.getByText('No stores yet')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a store')).toBeNull();
});

it('asks for a selection once the list has an item', () => {
  render(<Stores isEmpty />);

  screen.rerender(<Stores isEmpty={false} />);

  expect(screen.getByText('Choose a store')).toBeOnTheScreen();
});

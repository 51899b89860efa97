import { act, screen } from '@testing-library/react-native';
import { renderUi } from '../../test/render';
import { setWindow } from '../../test/window';
import { Row } from './row';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { Text } from './text';

const enlarge = (width) => act(async () => setWindow({ width, fontScale: 2 }));

test("text and its lines follow the device's size, once, and what is pinned grows less", async () => {
  const footer = (
    <>
      <Text>Pinned</Text>
      <Sheet isOpen title="Ask" onClose={jest.fn()}>
        <Text>In a sheet</Text>
      </Sheet>
    </>
  );
  await renderUi(
    <Screen footer={footer}>
      <Text variant="display">Title</Text>
      <Text>Page</Text>
    </Screen>,
  );
  await enlarge(360);

  expect(screen.getByText('Page')).toHaveStyle({ fontSize: 32, lineHeight: 48 });
  expect(screen.getByText('Page')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Title')).toHaveStyle({ fontSize: 39, lineHeight: 51 });
  expect(screen.getByText('Pinned')).toHaveStyle({ fontSize: 21, lineHeight: 32 });
  expect(screen.getByText('In a sheet')).toHaveStyle({ fontSize: 32 });
});

test("a row's ornament gives way to large text on a phone, and not on a tablet", async () => {
  await renderUi(
    <Row ornament={<Text>Star</Text>}>
      <Text>Homework</Text>
    </Row>,
  );
  await enlarge(820);
  expect(screen.getByText('Star')).toBeOnTheScreen();
  await enlarge(360);
  expect(screen.queryByText('Star')).toBeNull();
});

import { render, screen } from '@testing-library/react-native';

import { setWindow } from '@tests/phone/window';

import { Button } from './Button';
import { Row } from './Row';
import { MaxFontScaleContext, Text } from './Text';

test.each([
  [1, 0],
  [2, '100%'],
])('at fontScale %d, a growing button has a flexBasis of %s', (fontScale, flexBasis) => {
  setWindow({ fontScale });
  render(<Button grow label="Verify" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({ flexBasis });
});

test.each([
  [1, 1],
  [2, 0],
])('at fontScale %d, a row has %d avatars', (fontScale, avatarCount) => {
  setWindow({ fontScale });
  render(<Row title="Maya Reyes" avatarName="Maya Reyes" />);
  expect(screen.queryAllByText('MR', { includeHiddenElements: true })).toHaveLength(avatarCount);
});

test.each([
  ['body', 2],
  ['display', 1.4],
] as const)('%s text scales up to %d times', (variant, expected) => {
  render(<Text variant={variant}>Hours</Text>);
  expect(screen.getByText('Hours')).toHaveProp('maxFontSizeMultiplier', expected);
});

test('a container lowers the maximum font scale of a button in it', () => {
  render(
    <MaxFontScaleContext value={1.3}>
      <Button label="Mark all read" onPress={jest.fn()} />
    </MaxFontScaleContext>,
  );
  expect(screen.getByText('Mark all read')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

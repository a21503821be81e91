import { render, screen } from '@testing-library/react-native';

import { setWindow } from '@tests/phone/window';

import { Button } from './Button';
import { Row } from './Row';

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

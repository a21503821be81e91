import { screen } from '@testing-library/react-native';

import { renderStudentApp } from '@tests/phone/renderStudentApp';
import { setWindow } from '@tests/phone/window';

import { Card } from '@/components/Card';

import { CalendarGrid } from './CalendarGrid';

test.each([
  // 320 - 2 × (16 - 11 + 1) leaves 308 pt, or 44 pt for each day.
  [320, { marginHorizontal: -11, paddingHorizontal: 0 }],
  [390, { marginHorizontal: 0, paddingHorizontal: 8 }],
])('in a window %d pt wide, the card has the insets %j', async (width, expected) => {
  setWindow({ width, fontScale: 1 });
  await renderStudentApp({ path: 'schedule' });
  await screen.findByLabelText('Days');
  const card = screen.UNSAFE_getByType(CalendarGrid).findByType(Card);
  expect(card.props.style).toContainEqual(expected);
});

import { getSelectedName } from './sidebarSelection';

test('selects the item that a reloaded route belongs under', () => {
  expect(getSelectedName(['Home', 'Sites'], ['Home', 'SiteForm'])).toBe('Sites');
});

test('selects the parent that the role has', () => {
  expect(getSelectedName(['Home', 'Students'], ['Home', 'StudentDetail'])).toBe('Students');
});

test('keeps the item that a route was opened from', () => {
  expect(getSelectedName(['Home', 'People', 'Reports'], ['Reports', 'StudentDetail'])).toBe(
    'Reports',
  );
});

test('selects Home for a route with no parent', () => {
  expect(getSelectedName(['Home', 'Reports'], ['Home', 'NeedsAttention'])).toBe('Home');
});

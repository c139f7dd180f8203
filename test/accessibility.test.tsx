import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { seedSampleProject } from '../dev/seed-sample-project';
import { createTestDatabase } from './builders';
import { openCsvFile } from './csv-screens';
import { openRoute, pressButton, pressControl, renderApp } from './render-app';

const WEDNESDAY = '2027-01-06T14:50:00';
const BOTTOM_INSET = 48;

/** In the sample project every id starts at 1, and week 3 is the current week. */
const ROUTES = [
  '/',
  '/settings',
  '/projects/1',
  '/projects/1/history',
  '/projects/1/spreadsheets',
  '/weeks/1',
  '/stats/1',
  '/forms/new-project',
  '/forms/edit-project?projectId=1',
  '/forms/new-entry?statId=1',
  '/forms/edit-entry?entryId=1',
  '/forms/day-totals?projectId=1',
  '/forms/edit-week?weekId=3',
  '/forms/import-csv?projectId=1',
];

async function openTrends() {
  await openRoute('/projects/1/history');
  await pressControl('radio', 'Trends');
  await pressButton(/^Chart of weekly Sales/);
}

async function openCsvMapping(app) {
  await openCsvFile(app, 1, 'Date,Sales\n2027-01-04,5\nTotal,5');
}

async function openCsvPreview(app) {
  await openCsvMapping(app);
  await pressButton('Preview');
}

function getTopScreen() {
  return screen.container
    .queryAll(({ type }) => type === 'RNSScreen' || type === 'RNSModalScreen')
    .at(-1);
}

describe.each([
  ...ROUTES.map((route) => [route, () => openRoute(route)]),
  ['Trends', openTrends],
  ['New-week setup', (app) => app.resumeAt('2027-01-11T09:00:00')],
  ['CSV mapping', openCsvMapping],
  ['CSV preview', openCsvPreview],
])('%s', (_name, openScreen) => {
  beforeEach(async () => {
    const database = await createTestDatabase();
    seedSampleProject(database, { now: WEDNESDAY, pastWeekCount: 2, entriesPerSlot: 1, seed: 1 });
    await openScreen(await renderApp(database, WEDNESDAY));
  });

  it('gives every control a role and a label', () => {
    const { queryAllByRole, queryAllByLabelText } = within(getTopScreen());
    const labelledControls = [
      ...queryAllByRole(/^(button|radio|checkbox)$/, { name: /\w/ }),
      ...queryAllByLabelText(/\w/).filter(({ type }) => type === 'TextInput'),
    ];

    const controls = getTopScreen().queryAll(
      ({ type, props }) => type === 'TextInput' || (props.onClick && props.accessible),
    );

    expect(labelledControls.length).toBe(controls.length);
  });

  it('keeps its last row or its footer clear of the navigation bar', () => {
    const [scrollView] = getTopScreen().queryAll(({ type }) => type === 'RCTScrollView');
    const { props } = scrollView.parent.children.at(-1);

    const { paddingBottom } = StyleSheet.flatten(props.contentContainerStyle ?? props.style);

    expect(paddingBottom).toBeGreaterThan(BOTTOM_INSET);
  });
});

import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { seedSampleProject } from '../dev/seed-sample-project';
import { createTestDatabase } from './builders';
import { openCsvFile } from './csv-screens';
import { openRoute, pressButton, pressControl, renderApp } from './render-app';

const WEDNESDAY = '2027-01-06T14:50:00';
const BOTTOM_INSET = 48;

/** In the sample project every id starts at 1, and week 3 is the current week. */
const TITLES_BY_ROUTE = {
  '/': 'Projects',
  '/settings': 'Settings',
  '/projects/1': 'Harbour Café',
  '/projects/1/history': 'History',
  '/projects/1/spreadsheets': 'Spreadsheets',
  '/weeks/1': 'Week of Dec 21',
  '/stats/1': 'Sales',
  '/forms/new-project': 'New project',
  '/forms/duplicate-project?projectId=1': 'New project',
  '/forms/edit-project?projectId=1': 'Edit project',
  '/forms/new-entry?statId=1': 'Add to Sales',
  '/forms/edit-entry?entryId=1': 'Edit Sales',
  '/forms/day-totals?projectId=1': 'Day totals',
  '/forms/edit-week?weekId=3': 'Edit week',
  '/forms/import-csv?projectId=1': 'Import',
};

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
  ...Object.entries(TITLES_BY_ROUTE).map(([route, title]) => [
    route,
    title,
    () => openRoute(route),
  ]),
  ['Trends', 'History', openTrends],
  ['New-week setup', 'New week', (app) => app.resumeAt('2027-01-11T09:00:00')],
  ['CSV mapping', 'Columns', openCsvMapping],
  ['CSV preview', 'Preview', openCsvPreview],
])('%s', (_name, expectedTitle, openScreen) => {
  beforeEach(async () => {
    const database = await createTestDatabase();
    seedSampleProject(database, { now: WEDNESDAY, pastWeekCount: 2, entriesPerSlot: 1, seed: 1 });
    await openScreen(await renderApp(database, WEDNESDAY));

    const [header] = getTopScreen().queryAll(({ type }) => type === 'RNSScreenStackHeaderConfig');
    expect(header.props.title).toBe(expectedTitle);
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

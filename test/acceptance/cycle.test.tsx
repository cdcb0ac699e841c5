import { screen } from '@testing-library/react-native';

import { createEntry, createPeriods, toCycleRecords } from '../fixtures/cycle';
import { openTab, press, renderMemberApp, restartApp, setOnline, typeText } from '../renderApp';

const REGULAR_STARTS = ['2027-03-01', '2027-03-29', '2027-04-26'];
const STARTS_WITH_GAP = ['2027-01-01', '2027-01-29', '2027-03-26', '2027-04-23'];

async function openCycleTab(starts: string[], options = {}) {
  const app = await renderMemberApp({ records: toCycleRecords(createPeriods(starts)), ...options });
  await openTab('Cycle');
  return app;
}

function listDayLabels(pattern: RegExp) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
}

test('acceptance check 6: three logged starts predict 24 May, fertile 5–11 May', async () => {
  await openCycleTab(REGULAR_STARTS.slice(0, 2));

  await press('Add a past period');
  await press(/^Monday 26 April/);
  await press('Save period');

  expect(await screen.findByText('Estimated 24 May')).toBeOnTheScreen();
  expect(listDayLabels(/May, (fertile|ovulation)/)).toEqual([
    'Wednesday 5 May',
    'Thursday 6 May',
    'Friday 7 May',
    'Saturday 8 May',
    'Sunday 9 May',
    'Monday 10 May',
    'Tuesday 11 May',
  ]);
});

test('acceptance check 7: without a period there is a prompt, no phase and no prediction', async () => {
  await renderMemberApp();
  expect(screen.queryByHintText('Opens your cycle')).toBeNull();

  await openTab('Cycle');

  expect(await screen.findByText('When did your last period start?')).toBeOnTheScreen();
  expect(screen.queryByText(/phase$|^Estimated/)).toBeNull();
});

test('ovulation is 10 May and 7 June after a cold start offline', async () => {
  const app = await openCycleTab(REGULAR_STARTS);
  await setOnline(app, false);
  await restartApp(app);
  await openTab('Cycle');

  expect(await screen.findByLabelText('Monday 10 May, ovulation')).toBeOnTheScreen();
  await press('Next month');
  expect(screen.getByLabelText('Monday 7 June, ovulation')).toBeOnTheScreen();
});

test('a period starts in two taps from Today', async () => {
  await renderMemberApp({ records: toCycleRecords(createPeriods(['2027-04-04'])) });

  await press('Day 31 · 2 days late');
  await press('Period started');

  expect(await screen.findByText('Day 1 of your period')).toBeOnTheScreen();
});

test('the day sheet saves a custom symptom that is typed but not added', async () => {
  await openCycleTab(REGULAR_STARTS);
  await press('Log today');
  await press('More');
  await typeText('Your own symptom', 'Jaw ache');

  await press('Save');

  await press('Log today');
  expect(screen.getByRole('checkbox', { name: 'Jaw ache' })).toBeChecked();
});

test('closing the day sheet with a typed note asks first', async () => {
  await openCycleTab(REGULAR_STARTS);
  await press('Log today');
  await typeText('Note', 'Long day');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a future day opens no sheet', async () => {
  await openCycleTab(REGULAR_STARTS);

  await press(/^Wednesday 5 May/);

  expect(screen.getByText('You can log 5 May when the day comes.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Flow')).toBeNull();
});

test('filling a possibly missed log removes its notice', async () => {
  await openCycleTab(STARTS_WITH_GAP);

  await press('Add it');
  await press('Save period');

  expect(await screen.findByText('Estimated 21 May')).toBeOnTheScreen();
  expect(screen.queryByText('Did you miss logging a period?')).toBeNull();
});

test('after an old history, adding the latest period brings estimates back', async () => {
  await openCycleTab(['2025-09-19', '2025-10-17']);

  await press('Add my latest period');
  await press(/^Monday 26 April/);
  await press('Save period');

  expect(await screen.findByText('Estimated 24 May')).toBeOnTheScreen();
});

test('a day that is logged without any period shows on a calendar', async () => {
  await openCycleTab([], { records: toCycleRecords([createEntry('2027-05-03', { mood: 4 })]) });

  expect(await screen.findByLabelText('Monday 3 May, has entries')).toBeOnTheScreen();
});

test('a single cycle has no variation', async () => {
  await openCycleTab(REGULAR_STARTS.slice(1));

  await press('History and insights');

  await screen.findByText(/^Based on one cycle/);
  expect(screen.queryByText('0 days')).toBeNull();
});

test('the pregnant life stage pauses estimates', async () => {
  await openCycleTab(REGULAR_STARTS);
  await press('Cycle settings');

  await press(/Pregnant/, 'radio');

  await press('Back');
  expect(await screen.findByText('Estimates are paused')).toBeOnTheScreen();
});

test('the shared report leaves notes out by default', async () => {
  const entry = createEntry('2027-04-26', {
    flow: 'heavy',
    symptoms: ['Cramps'],
    note: 'Private words',
  });
  const { services } = await openCycleTab([], { records: toCycleRecords([entry]) });
  await press('Report for your doctor');

  await press('Share PDF');

  const html = services.fileSharer.sharedFiles.get('ritu-cycle-report-2027-05-04.pdf');
  expect(html).toContain('Cramps');
  expect(html).not.toContain('Private words');
});

test('three taps on Today give a recovery level with its reasons', async () => {
  await renderMemberApp();

  await press('5 hours', 'radio');
  await press('Soreness 4 of 5', 'radio');
  await press('Energy 3 of 5', 'radio');

  expect(await screen.findByRole('button', { name: 'Time to rest' })).toBeOnTheScreen();
  expect(screen.getByText('Short sleep, 5 h · Quite sore · Steady energy')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CoachReply } from '@/domain/coach/messages';

import { FakeProblem } from '../fakes/FakeServer';
import { createPlan, createPlanDay, createSquatSession, EXERCISES } from '../fixtures/workouts';
import { openTab, press, renderMemberApp, restartApp, typeText } from '../renderApp';
import { createSampleRecord } from '../sampleRecords';

const ANSWER: CoachReply = {
  kind: 'answer',
  text: 'You drank **1,400 ml** a day.',
  actionProposal: null,
};
const WATER_GOAL: CoachReply = { ...ANSWER, actionProposal: { type: 'set_water_goal', ml: 3000 } };

async function openCoach(reply = ANSWER, options?: Parameters<typeof renderMemberApp>[0]) {
  const app = await renderMemberApp(options);
  const requests: { id: string; context: object }[] = [];
  const answer = jest.fn(() => ({ reply, remainingCount: 9 }));
  app.server.setHandler('POST /coach/messages', ({ body }) => {
    requests.push(body);
    return answer();
  });
  await openTab('Coach');
  const failNextRequest = (status: number) =>
    answer.mockImplementationOnce(() => {
      throw new FakeProblem(status, 'refused');
    });
  return { ...app, requests, failNextRequest };
}

function exhaustQuota({ server }) {
  server.account.coachMessagesRemaining = 0;
}

async function sendMessage(text: string) {
  await typeText('Message', text);
  await press('Send');
}

test('acceptance check 8: the eleventh message opens the paywall and stays as a draft', async () => {
  const { failNextRequest } = await openCoach(ANSWER, { prepare: exhaustQuota });
  failNextRequest(402);

  await sendMessage('One more question');

  expect(await screen.findByText(/used today’s 10 coach messages/)).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more question');
});

test('the remaining count resets when midnight passes in the foreground', async () => {
  const { server, services } = await openCoach(ANSWER, { prepare: exhaustQuota });
  await screen.findByText('0 messages left today');

  server.account.coachMessagesRemaining = 10;
  services.clock.set('2027-05-05T00:00:10');
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('10 messages left today')).toBeOnTheScreen();
});

describe('a proposed water goal', () => {
  test.each([
    ['Apply', 3000, 'applied'],
    ['Dismiss', 2500, 'dismissed'],
  ])(
    'acceptance check 9: %s leaves the target at %i and the status %s',
    async (button, ml, status) => {
      const { server } = await openCoach(WATER_GOAL);
      await sendMessage('Set my water goal to 3 litres');
      await screen.findByText('Set water goal 3,000 ml');

      await press(button);

      expect(server.listRecords('profile')[0].data.waterTargetMl).toBe(ml);
      expect(server.listRecords('chatMessage')[1].data.actionStatus).toBe(status);
    },
  );
});

test('the next message closes the snackbar that would cover its reply', async () => {
  await openCoach(WATER_GOAL);
  await sendMessage('Set my water goal to 3 litres');
  await press('Apply');
  await screen.findByText('Undo');

  await sendMessage('Thanks');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a retry after a failure reuses the request id and adds one exchange', async () => {
  const { server, requests, failNextRequest } = await openCoach();
  failNextRequest(503);
  await sendMessage('How was my week?');
  await screen.findByText(/Needs connection/);

  await press('Send');

  expect(requests[1].id).toBe(requests[0].id);
  expect(server.listRecords('chatMessage')).toHaveLength(2);
});

describe('text that is typed while a reply is awaited', () => {
  /** The server answers with `getResponse` only after the follow-up is typed. */
  async function typeFollowUp(getResponse: () => unknown) {
    const { server } = await openCoach();
    let releaseResponse: () => void;
    server.setHandler('POST /coach/messages', () =>
      new Promise<void>((resolve) => (releaseResponse = resolve)).then(getResponse),
    );
    await typeText('Message', 'First');
    // `press` would await the reply.
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText('Thinking…');
    await typeText('Message', 'Second');
    await act(async () => releaseResponse());
  }

  test('stays in the field after the reply', async () => {
    await typeFollowUp(() => ({ reply: ANSWER, remainingCount: 9 }));

    await waitFor(() => expect(screen.queryByText('Thinking…')).toBeNull());
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
  });

  test('follows the unsent message after a failure', async () => {
    await typeFollowUp(() => Promise.reject(new FakeProblem(503, 'temporary')));

    await screen.findByText(/Needs connection/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('First Second');
  });
});

test('no quick prompt is offered that would replace a draft', async () => {
  await openCoach();
  await screen.findByRole('button', { name: 'How was my week?' });

  await typeText('Message', 'Half a thought');

  expect(screen.queryByRole('button', { name: 'How was my week?' })).toBeNull();
});

test('the draft survives a restart', async () => {
  const app = await openCoach();
  await typeText('Message', 'Half a thought');

  await restartApp(app);
  await openTab('Coach');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('text over 2,000 characters is refused at the field', async () => {
  await openCoach();

  await typeText('Message', 'a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent('That’s 2,001 characters. Keep it to 2,000.');
});

test('her notes are sent only after she includes them', async () => {
  const { requests } = await openCoach(ANSWER, {
    records: [createSampleRecord('cycleDay', '2027-05-03', 7)],
  });
  await sendMessage('First');
  await press('What your coach sees');
  await press('Include my notes', 'switch');
  await press('Close');

  await sendMessage('Second');

  expect(requests.map(({ context }) => JSON.stringify(context).includes('नोट 7'))).toEqual([
    false,
    true,
  ]);
});

test('her own foods are sent, so that the coach can log them', async () => {
  const food = createSampleRecord('food', '2027-05-03', 7);
  const { requests } = await openCoach(ANSWER, { records: [food] });

  await sendMessage('Log my usual');

  expect(requests[0].context).toMatchObject({
    customFoods: [{ id: food.id, name: food.data.name }],
  });
});

test('a workout missed before this Monday is sent, so that the coach can move it', async () => {
  const { requests } = await openCoach(ANSWER, {
    records: [createPlan({ startDate: '2027-04-26' }), createPlanDay('2027-05-02')],
    prepare: ({ server }) => server.setHandler('GET /exercises', () => ({ exercises: EXERCISES })),
  });

  await sendMessage('Move Sunday’s workout to today');

  expect(requests[0].context.plan.days).toMatchObject([{ date: '2027-05-02', status: 'pending' }]);
});

test('the sets of her workouts are sent', async () => {
  const { requests } = await openCoach(ANSWER, {
    records: [createSquatSession('2027-05-04', 12)],
  });

  await sendMessage('How heavy did I squat?');

  expect(requests[0].context.days.at(-1).exercises).toEqual([
    { name: 'Goblet squat', sets: '2 sets of 10 × 12 kg' },
  ]);
});

test('only the reminders that are on are sent', async () => {
  const reminder = { kind: 'water', time: '10:00', days: [1], enabled: true };
  const records = [
    { ...createSampleRecord('reminder', '2027-05-03', 1), data: reminder },
    { ...createSampleRecord('reminder', '2027-05-03', 2), data: { ...reminder, enabled: false } },
  ];
  const { requests } = await openCoach(ANSWER, { records });

  await sendMessage('When are my reminders?');

  expect(requests[0].context.reminders).toEqual([{ kind: 'water', time: '10:00', days: [1] }]);
});

describe('voice mode', () => {
  test('it reads the reply aloud and listens again', async () => {
    const { services } = await openCoach();
    services.speech.utterances = ['How much water do I drink?'];

    await press('Talk to your coach');

    await screen.findByText('Listening…');
    expect(services.speech.spokenTexts).toEqual(['You drank 1,400 ml a day.']);
  });

  test('a reply can be interrupted', async () => {
    const { services } = await openCoach();
    Object.assign(services.speech, { utterances: ['Hello'], isSpeechInstant: false });
    await press('Talk to your coach');

    await press('Interrupt');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('a pause keeps voice mode open', async () => {
    await openCoach();
    await press('Talk to your coach');

    await press('Pause');

    expect(screen.getByRole('button', { name: 'Listen again' })).toBeOnTheScreen();
  });

  test('with permission denied the chat stays text-only', async () => {
    const { services } = await openCoach();
    services.speech.permission = 'denied';

    await press('Talk to your coach');

    expect(screen.getByText(/You can still type/)).toBeOnTheScreen();
  });
});

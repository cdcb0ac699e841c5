import { NavigationContainer } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { measureRenders } from 'reassure';

import { RecoveryCard } from '@/components/recovery/RecoveryCard';
import { CoachTipCard } from '@/components/today/CoachTipCard';
import { HabitsCard } from '@/components/today/HabitsCard';
import { NutritionCard } from '@/components/today/NutritionCard';
import { StatusChips } from '@/components/today/StatusChips';
import { WaterCard } from '@/components/today/WaterCard';
import { WorkoutCard } from '@/components/workouts/WorkoutCard';
import { openMember } from '@/core/auth/member';
import { MemberProvider } from '@/core/auth/MemberProvider';
import { ServicesProvider } from '@/core/services/ServicesProvider';
import { SnackbarProvider } from '@/core/SnackbarProvider';
import { createWaterLog } from '@/domain/water';

import { TOKEN, USER_ID } from '../fakes/FakeServer';
import { createTestApp } from '../renderApp';
import { createHistory } from './history';

/** Renders `cards` for a synced member, then logs and syncs `glassCount` glasses of water. */
async function countRenders(cards: ReactElement, glassCount: number) {
  const { server, services } = createTestApp();
  server.addRecords(createHistory('2027-05-04', 7));
  const member = await openMember(services, { userId: USER_ID, token: TOKEN }, () => {});
  await member.sync.requestSync();

  const { meanCount } = await measureRenders(cards, {
    runs: 1,
    warmupRuns: 0,
    writeFile: false,
    wrapper: ({ children }) => (
      <ServicesProvider value={services}>
        <SnackbarProvider>
          <MemberProvider member={member}>
            <NavigationContainer>{children}</NavigationContainer>
          </MemberProvider>
        </SnackbarProvider>
      </ServicesProvider>
    ),
    async scenario() {
      await act(() => jest.advanceTimersByTimeAsync(1000));
      for (let index = 0; index < glassCount; index++) {
        await act(async () => {
          await member.records.save([createWaterLog(`glass-${index}`, 250, services.clock.now())]);
          await member.sync.requestSync();
        });
      }
    },
  });
  member.close();
  return meanCount;
}

test('logging water renders the water card again', async () => {
  expect(await countRenders(<WaterCard />, 3)).toBeGreaterThan(
    await countRenders(<WaterCard />, 0),
  );
});

test('logging water renders no other card of Today', async () => {
  const cards = (
    <>
      <StatusChips />
      <NutritionCard />
      <WorkoutCard />
      <RecoveryCard />
      <HabitsCard />
      <CoachTipCard />
    </>
  );

  expect(await countRenders(cards, 3)).toBe(await countRenders(cards, 0));
});

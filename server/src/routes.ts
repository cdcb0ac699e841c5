import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { billingRoutes } from './features/billing/routes.ts';
import { coachRoutes } from './features/coach/routes.ts';
import { exerciseRoutes } from './features/exercises/routes.ts';
import { foodRoutes } from './features/foods/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { photoRoutes } from './features/photos/routes.ts';
import { recordRoutes } from './features/records/routes.ts';
import type { Route } from './http/route.ts';

export const ROUTES: Route[] = [
  ...recordRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...foodRoutes,
  ...photoRoutes,
  ...exerciseRoutes,
  ...coachRoutes,
];

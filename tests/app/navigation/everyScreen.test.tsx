import { format } from 'node:util';

import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { authRoutes } from '@/app/auth/routes';
import type { RouteDefinition } from '@/app/navigation/routeDefinition';
import { ROUTES_BY_STAGE } from '@/app/navigation/routesByStage';
import { TabBar } from '@/app/navigation/TabBar';
import { listOnboardingSteps } from '@/domain/onboarding/steps';
import { buildConsultantProfile, buildLawyerProfile } from '@/tests/support/builders/profile';
import type { TestOptions } from '@/tests/support/createTestServices';
import { isLibraryTimerWarning } from '@/tests/support/jest/isLibraryTimerWarning';
import { listScreenDefects } from '@/tests/support/listScreenDefects';
import { fillField, pressContinue, pressControl } from '@/tests/support/onboardingActions';
import { navigateTo, renderApp } from '@/tests/support/renderApp';
import { flushPromises } from '@/tests/support/waitUntil';

import { PARAMS_LIST_BY_ROUTE, POPULATED_RECORDS } from './screenFixtures';

const OPTIONS_BY_ACCOUNT: Record<string, TestOptions> = {
  'a populated account': { records: POPULATED_RECORDS },
  'an empty account': { records: { profiles: [buildConsultantProfile()] } },
  'a lapsed account in diary mode': {
    records: { ...POPULATED_RECORDS, profiles: [buildLawyerProfile({ mode: 'diary' })] },
    subscription: 'expired',
  },
};

let consoleMessages: string[] = [];

function recordMessage(...values: unknown[]) {
  if (!isLibraryTimerWarning(values[0])) consoleMessages.push(format(...values));
}

beforeEach(() => {
  consoleMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

/** Returns the defects on screen, and the console messages since the previous call. */
async function collectDefects(screenName: string) {
  await act(flushPromises);
  const defects = [...listScreenDefects(), ...consoleMessages.splice(0)];
  return defects.map((defect) => `${screenName}: ${defect}`);
}

function getNavigation(route: RouteDefinition): NativeStackNavigationProp<ParamListBase> {
  return screen.UNSAFE_getByType(route.getComponent()).props.navigation;
}

async function collectRouteDefects([firstRoute, ...otherRoutes]: RouteDefinition[]) {
  if (!firstRoute) throw new Error('routes is empty');
  const navigation = getNavigation(firstRoute);
  const defects = await collectDefects(firstRoute.name);
  for (const route of otherRoutes) {
    for (const params of PARAMS_LIST_BY_ROUTE[route.name] ?? [undefined]) {
      act(() => navigation.navigate(route.name, params));
      defects.push(...(await collectDefects(route.name)));
      act(() => navigation.popTo(firstRoute.name));
    }
  }
  return defects;
}

async function collectTabDefects() {
  const defects = [];
  for (const tabName of screen.UNSAFE_getByType(TabBar).props.state.routeNames) {
    await navigateTo(tabName);
    defects.push(...(await collectDefects(tabName)));
  }
  return defects;
}

describe.each(Object.entries(OPTIONS_BY_ACCOUNT))('for %s', (_accountName, options) => {
  it('renders every route without a defect', async () => {
    await renderApp(options);

    expect(await collectRouteDefects(ROUTES_BY_STAGE.main)).toEqual([]);
  });

  it('renders every tab without a defect', async () => {
    await renderApp(options);

    expect(await collectTabDefects()).toEqual([]);
  });
});

it.each<[string, RouteDefinition[], TestOptions]>([
  ['signed-out', authRoutes, { isSignedIn: false }],
  ['onboarding', ROUTES_BY_STAGE.onboarding, { records: { profiles: [] } }],
  ['paywall', ROUTES_BY_STAGE.paywall, { subscription: 'none' }],
])('renders every route of the %s stage without a defect', async (_stage, routes, options) => {
  await renderApp(options);

  expect(await collectRouteDefects(routes)).toEqual([]);
});

it('renders every onboarding step without a defect', async () => {
  await renderApp({ records: { profiles: [] }, subscription: 'none' });
  // Every later step has a default answer.
  const answerActions = [
    () => pressControl('radio', 'Lawyer'),
    () => pressControl('checkbox', 'Litigation'),
    () => fillField('PQE in years', '3'),
    () => pressControl('radio', 'Associate'),
  ];

  const defects = [];
  for (const [stepIndex, step] of listOnboardingSteps('lawyer').entries()) {
    await answerActions[stepIndex]?.();
    defects.push(...(await collectDefects(step)));
    await pressContinue();
  }

  expect(screen.getByText('Subscribe')).toBeOnTheScreen();
  expect(defects).toEqual([]);
});

it.each<[Parameters<typeof navigateTo>[0], string | RegExp]>([
  ['Home', 'Quick add'],
  ['Home', 'Carry over'],
  ['Home', /Edit meeting time/],
  ['Coach', 'Add to planner'],
  ['Coach', 'Report this reply'],
  ['TaskEditor', /No client/],
  ['WinEditor', 'Date'],
  ['HoursPace', 'This week'],
  ['CaseExport', 'Read it first'],
  ['Support', 'Add your employer’s number'],
  ['Privacy', 'AI processing'],
  ['Privacy', 'Store wellbeing data'],
  ['Settings', 'Sign out'],
])('renders the overlay that %s opens with %p without a defect', async (screenName, label) => {
  await renderApp({ records: POPULATED_RECORDS });
  await navigateTo(screenName);

  fireEvent.press(screen.getAllByLabelText(label)[0]!);
  await waitFor(() => screen.UNSAFE_getByType(Modal));

  expect(await collectDefects(screenName)).toEqual([]);
});

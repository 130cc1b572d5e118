export const billing = {
  title: 'Subscription',
  headline: 'Work towards %{level} at a pace you can keep',
  lapsedHeadline: 'Your subscription has ended',
  lapsedMessage:
    'The coach, diary analysis and new steps are locked. Your plan, planner and history are still yours.',
  benefits: {
    coach: 'One step at a time, fitted to your week',
    plan: 'Milestones, skill gaps and pay for your level',
    burnout: 'A burnout score and a five-minute voice diary',
  },
  termsLabel: 'Subscription term',
  terms: { monthly: 'Monthly', quarterly: 'Quarterly', yearly: 'Yearly' },
  periods: { monthly: 'every month', quarterly: 'every three months', yearly: 'every year' },
  billedEvery: 'Billed %{period}',
  monthlyEquivalent: '%{price} a month',
  saving: 'Save %{percent}%',
  offerLabel: '%{term}, %{price} %{period}',
  subscribe: 'Subscribe',
  renewal:
    '%{price} %{period}, renewing automatically. Cancel in your App Store or Google Play account at least 24 hours before the term ends. A subscription is required to use Steadway.',
  restore: 'Restore purchases',
  seePlans: 'See subscription options',
  loadingOffers: 'Loading prices',
  offersFailed: 'The prices could not be loaded. Check your connection.',
  unavailable: {
    title: 'Buying in the app is not available yet',
    message: 'If a subscription has been set up for this account, restore it below.',
  },
  checking: 'Checking your subscription',
  checkFailed: {
    title: 'Your subscription could not be checked',
    message: 'This phone needs to be online once to find out. Check your connection.',
  },
  active: {
    title: 'Your subscription is active',
    message: 'The coach, diary analysis and new steps are all open to you.',
  },
  results: {
    purchased: 'You are subscribed',
    restored: 'Subscription restored',
    failed:
      'The purchase did not go through. Check your connection and payment method, then try again.',
    unavailable: 'Buying in the app is not available at the moment.',
    nothingToRestore: 'No active subscription was found for this account.',
    restoreFailed: 'Your purchases could not be checked. Check your connection and try again.',
  },
};

import { Platform } from 'react-native';

/** Where the user changes or cancels a subscription. An app cannot do either for them. */
export const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

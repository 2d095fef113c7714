import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { ForgotPasswordScreen } from '@/features/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { CreateCompanyScreen } from '@/features/onboarding/CreateCompanyScreen';
import { DeactivatedScreen } from '@/features/onboarding/DeactivatedScreen';
import { JoinCompanyScreen } from '@/features/onboarding/JoinCompanyScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { ChangePasswordScreen } from '@/features/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/settings/DeleteAccountScreen';
import { TrackingInfoScreen } from '@/features/settings/TrackingInfoScreen';
import { UnsentItemsScreen } from '@/features/settings/UnsentItemsScreen';
import { useSession } from '@/services/session-hooks';
import type { SessionState } from '@/session/session-state';

import { companyScreens } from './company-screens';
import { driverScreens } from './driver-screens';
import { MainTabs } from './MainTabs';
import { reportScreens } from './report-screens';

function createStatusGuard(...statuses: SessionState['status'][]): () => boolean {
  return function useHasStatus() {
    return statuses.includes(useSession().status);
  };
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <OverlayHost>{children}</OverlayHost>,
  groups: {
    SignedOut: {
      if: createStatusGuard('signedOut'),
      screens: {
        SignIn: SignInScreen,
        ForgotPassword: ForgotPasswordScreen,
        ResetPassword: ResetPasswordScreen,
      },
    },
    NoCompany: {
      if: createStatusGuard('noCompany'),
      screens: { Welcome: WelcomeScreen, JoinCompany: JoinCompanyScreen, CreateCompany: CreateCompanyScreen },
    },
    Deactivated: {
      if: createStatusGuard('deactivated'),
      screens: { Deactivated: DeactivatedScreen },
    },
    Member: {
      if: createStatusGuard('member'),
      screens: { Tabs: MainTabs, ...driverScreens, ...reportScreens, ...companyScreens },
    },
    Account: {
      if: createStatusGuard('noCompany', 'deactivated', 'member'),
      screens: {
        ChangePassword: ChangePasswordScreen,
        DeleteAccount: DeleteAccountScreen,
        TrackingInfo: TrackingInfoScreen,
        UnsentItems: UnsentItemsScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface RootNavigator extends RootStackType {}
}

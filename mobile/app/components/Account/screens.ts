import {SessionEffect} from '../../auth/SessionEffect';
import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    SignIn: NoParams;
    SignUp: NoParams;
    ForgottenPassword: NoParams;
    ResetPassword: {token?: string};
    Account: NoParams;
    ChangeName: NoParams;
    ChangePassword: NoParams;
    DeleteAccount: NoParams;
  }
}

export const account: Feature = {
  screens: {
    SignIn: {
      path: 'account/sign-in',
      load: () => import('./SignInScreen').then(m => m.SignInScreen),
    },
    SignUp: {
      path: 'account/sign-up',
      load: () => import('./SignUpScreen').then(m => m.SignUpScreen),
    },
    ForgottenPassword: {
      path: 'account/forgotten-password',
      load: () =>
        import('./ForgottenPasswordScreen').then(
          m => m.ForgottenPasswordScreen,
        ),
    },
    ResetPassword: {
      path: '/reset-password',
      load: () =>
        import('./ResetPasswordScreen').then(m => m.ResetPasswordScreen),
    },
    Account: {
      path: 'account',
      load: () => import('./AccountScreen').then(m => m.AccountScreen),
    },
    ChangeName: {
      path: 'account/name',
      guard: 'user',
      load: () => import('./ChangeNameScreen').then(m => m.ChangeNameScreen),
    },
    ChangePassword: {
      path: 'account/password',
      guard: 'user',
      load: () =>
        import('./ChangePasswordScreen').then(m => m.ChangePasswordScreen),
    },
    DeleteAccount: {
      path: 'account/delete',
      guard: 'user',
      load: () =>
        import('./DeleteAccountScreen').then(m => m.DeleteAccountScreen),
    },
  },
  Effect: SessionEffect,
};

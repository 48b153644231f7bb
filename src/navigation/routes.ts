import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DeviceModel, FirmwareComponent, ReadingKind, RoutineKind } from '@sconce/core/model';
import type { ArticleId } from '../data/guide';

export type StackRoutes = {
  Welcome: undefined;
  CreateHome: undefined;
  Tabs: undefined;
  Room: { roomId?: string };
  Reading: { roomId: string; deviceId?: string; kind: ReadingKind };
  Device: { deviceId: string };
  DeviceSettings: { deviceId: string };
  FirmwareUpdate: { deviceId: string; component: FirmwareComponent };
  MatterSetup: { deviceId: string };
  /** With `repeatedModel`, setup starts at discovery. */
  Setup: { roomId?: string; repeatedModel?: DeviceModel };
  Group: { groupId: string };
  GroupEditor: { groupId?: string };
  Routine: { kind: RoutineKind };
  RoutineStep: { kind: RoutineKind; stepIndex?: number };
  Article: { articleId: ArticleId };
  HomeSettings: { homeId: string };
  Sharing: undefined;
  RemoteControl: undefined;
  Account: undefined;
  ChangePassword: undefined;
  SignIn: { isNewAccount: boolean } | undefined;
  ResetPassword: { email: string };
  JoinHome: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}

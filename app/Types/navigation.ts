import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateString } from './entities';
import type { Period } from './insights';

export type TabParamList = {
  Today: undefined;
  /** `journalRoutineId` opens the journal, filtered to that routine. */
  Calendar: { journalRoutineId?: string } | undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RoutineEditor: { routineId?: string; preset?: { name: string; iconName: string } } | undefined;
  EventEditor: { eventId?: string; date?: DateString } | undefined;
  CategoryManager: undefined;
  RoutinesAndEvents: undefined;
  DayDetail: { date: DateString };
  RoutineDetail: { routineId: string; trendPeriod?: Period };
  PhotoViewer: { photoKey: string; title?: string; caption?: string };
  Account: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

import { OverlayHost } from '@Components/OverlayHost';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '@Screens/About/AboutScreen';
import { AccountScreen } from '@Screens/Account/AccountScreen';
import { BackupScreen } from '@Screens/Backup/BackupScreen';
import { CategoryManagerScreen } from '@Screens/CategoryManager/CategoryManagerScreen';
import { DayDetailScreen } from '@Screens/DayDetail/DayDetailScreen';
import { EventEditorScreen } from '@Screens/EventEditor/EventEditorScreen';
import { LicensesScreen } from '@Screens/Licenses/LicensesScreen';
import { PhotoViewerScreen } from '@Screens/PhotoViewer/PhotoViewerScreen';
import { RestoreScreen } from '@Screens/Restore/RestoreScreen';
import { RoutineDetailScreen } from '@Screens/RoutineDetail/RoutineDetailScreen';
import { RoutineEditorScreen } from '@Screens/RoutineEditor/RoutineEditorScreen';
import { RoutinesAndEventsScreen } from '@Screens/RoutinesAndEvents/RoutinesAndEventsScreen';
import type { RootStackParamList } from '@Types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CategoryManager" component={CategoryManagerScreen} />
      <Stack.Screen name="RoutinesAndEvents" component={RoutinesAndEventsScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="RoutineDetail" component={RoutineDetailScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Group
        screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
      >
        <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      </Stack.Group>
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}

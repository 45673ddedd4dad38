import { TeamScreen } from '../screens/admin/TeamScreen';
import { PlanGateScreen } from '../screens/auth/PlanGateScreen';
import { AboutAiScreen } from '../screens/main/AboutAiScreen';
import { ClientDataScreen } from '../screens/main/ClientDataScreen';
import { DataHandlingScreen } from '../screens/main/DataHandlingScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

/** The gate, and the screens that need no plan. */
export function PlanGateNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="PlanGate" component={PlanGateScreen} />
      <Stack.Screen name="ClientData" component={ClientDataScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DataHandling" component={DataHandlingScreen} />
      <Stack.Screen name="AboutAi" component={AboutAiScreen} />
    </Stack.Navigator>
  );
}

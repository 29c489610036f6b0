import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { GardenStep } from './GardenStep';
import { NameStep } from './NameStep';
import { onboardingSchema, type OnboardingRouteParams } from './onboarding-form';
import { PlaceStep } from './PlaceStep';
import { SoilStep } from './SoilStep';

const Stack = createNativeStackNavigator<OnboardingRouteParams>();

/** One form across a stack of steps, so that the system's back gesture keeps the answers. */
export function OnboardingScreen() {
  const form = useSchemaForm(onboardingSchema, {
    displayName: '',
    name: '',
    visibility: 'private',
  });

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Name" component={NameStep} />
        <Stack.Screen name="Place" component={PlaceStep} />
        <Stack.Screen name="Soil" component={SoilStep} />
        <Stack.Screen name="Garden" component={GardenStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}

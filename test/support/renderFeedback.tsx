import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { Button } from '../../src/components/Controls/Button';
import { FeedbackScreen } from '../../src/screens/Feedback/FeedbackScreen';
import { createNetwork, createSection } from '../fixtures/network';
import { createFeedbackServices } from './feedback';
import { renderWithProviders } from './renderApp';
import { pressButton } from './userActions';

const Stack = createNativeStackNavigator();

function HomeStub({ navigation }) {
    return <Button label="Open feedback" onPress={() => navigation.navigate('Feedback')} />;
}

/** Opens the Feedback screen over a stub, on a network with the one section "A-B". */
export async function renderFeedback({
    services = createFeedbackServices(),
    params = undefined,
} = {}) {
    await renderWithProviders(
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeStub} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} initialParams={params} />
        </Stack.Navigator>,
        { services, network: createNetwork([createSection('A', 'B')]) },
    );
    await pressButton('Open feedback');
    return services;
}

import { useNavigation } from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootStackParams = {
    /** The map inside the side panel's drawer. */
    Home: undefined;
    SidePanel: undefined;
    RouteDetail: undefined;
    /** `stepIndex` is an index into the steps of the displayed route. */
    SectionDetail: { sectionId: string; isForward: boolean; stepIndex: number };
    TripOptions: undefined;
    SavedRoutes: undefined;
    Backup: undefined;
    Feedback: { pointId?: string; sectionId?: string } | undefined;
    About: undefined;
    HikeIdeas: undefined;
    Emergency: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
    RootStackParams,
    Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
    return useNavigation();
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, type ButtonVariant } from '../../../../components/Controls/Button';
import { useAppSelector } from '../../../../store/hooks';
import { selectGoal } from '../../../../store/settings/settingsSlice';
import { FromPositionDialog } from './FromPositionDialog';
import type { RouteQuery } from './RouteOptionGroup';

interface RouteHereButtonProps {
    pointId: string;
    variant?: ButtonVariant;
    style?: StyleProp<ViewStyle>;
}

export function RouteHereButton({
    pointId,
    variant = 'tonal',
    style,
}: RouteHereButtonProps): ReactElement {
    const { t } = useTranslation();
    const goal = useAppSelector(selectGoal);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const query: RouteQuery = {
        title: t('hike.fromHere.point'),
        destination: { type: 'waypoints', pointIds: [pointId] },
        options: { goal },
    };
    return (
        <>
            <Button
                icon="directions"
                label={t('hike.fromHere.routeHere')}
                variant={variant}
                style={style}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <FromPositionDialog queries={[query]} onDismiss={() => setIsDialogOpen(false)} />
            )}
        </>
    );
}

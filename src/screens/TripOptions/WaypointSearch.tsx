import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PointRow } from '../../components/PointRow';
import { TextField } from '../../components/TextField';
import { isTrailPoint } from '../../domain/network/traversal';
import { searchPoints } from '../../domain/search/searchPoints';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';

const MAX_RESULT_COUNT = 4;

/** Searches only the points that a route can visit. */
export function WaypointSearch({ onSelect }: { onSelect(pointId: string): void }): ReactElement {
    const { t } = useTranslation();
    const network = useAppSelector(selectNetwork);
    const [query, setQuery] = useState('');
    const results = searchPoints(network, query, 'all')
        .filter(({ point }) => isTrailPoint(network, point.id))
        .slice(0, MAX_RESULT_COUNT);
    const hasNoMatches = query.trim() !== '' && results.length === 0;
    return (
        <View>
            <TextField
                label={t('tripOptions.addStop.field')}
                value={query}
                error={hasNoMatches ? t('tripOptions.addStop.noMatches') : undefined}
                autoCorrect={false}
                returnKeyType="search"
                onChangeText={setQuery}
            />
            {results.map(({ point, matchedName }) => (
                <PointRow
                    key={point.id}
                    point={point}
                    matchedName={matchedName}
                    onPress={() => onSelect(point.id)}
                />
            ))}
        </View>
    );
}

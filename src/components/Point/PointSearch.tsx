import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Point } from '../../domain/network/types';
import { searchPoints } from '../../domain/search/searchPoints';
import { useAppSelector } from '../../store/hooks';
import { selectNetwork } from '../../store/selectNetwork';
import { TextField } from '../Controls/TextField';
import { PointRow } from './PointRow';

const MAX_RESULT_COUNT = 4;

interface PointSearchProps {
    label: string;
    noMatchesMessage: string;
    autoFocus?: boolean;
    isCandidate(point: Point): boolean;
    onSelect(pointId: string): void;
}

/** A search field over a short list of results, for a dialog. */
export function PointSearch({
    label,
    noMatchesMessage,
    autoFocus,
    isCandidate,
    onSelect,
}: PointSearchProps): ReactElement {
    const network = useAppSelector(selectNetwork);
    const [query, setQuery] = useState('');
    const results = searchPoints(network, query, 'all', isCandidate).slice(0, MAX_RESULT_COUNT);
    const hasNoMatches = query.trim() !== '' && results.length === 0;
    return (
        <View>
            <TextField
                label={label}
                value={query}
                error={hasNoMatches ? noMatchesMessage : undefined}
                autoCorrect={false}
                autoFocus={autoFocus}
                returnKeyType="search"
                onChangeText={setQuery}
            />
            {results.map(({ point, matchedName }) => (
                <PointRow
                    key={point.id}
                    point={point}
                    matchedName={matchedName}
                    query={query}
                    onPress={() => onSelect(point.id)}
                />
            ))}
        </View>
    );
}

import type { ReactElement } from 'react';

import { DURATION_SUFFIX } from '../../domain/format/quantities';
import type { TextVariant } from '../../theme/tokens';
import { AppText } from '../AppText';

interface DurationTextProps {
    /** A result of `formatDuration`. */
    duration: string;
    variant: TextVariant;
}

/** A large duration with a small unit, for use on a petrol bar. */
export function DurationText({ duration, variant }: DurationTextProps): ReactElement {
    return (
        <AppText variant={variant} color="onPrimary">
            {duration.replace(DURATION_SUFFIX, '')}
            <AppText variant="bodyMedium" color="onPrimaryMuted">
                {DURATION_SUFFIX}
            </AppText>
        </AppText>
    );
}

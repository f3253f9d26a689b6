import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';

export function CancelButton({ onPress }: { onPress(): void }): ReactElement {
    const { t } = useTranslation();
    return <Button label={t('common.action.cancel')} variant="tonal" onPress={onPress} />;
}

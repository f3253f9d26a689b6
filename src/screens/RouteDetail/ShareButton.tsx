import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SquareButton } from '../../components/Controls/IconButton';
import { ListRow } from '../../components/Controls/ListRow';
import { CancelButton } from '../../components/Dialog/CancelButton';
import { Dialog } from '../../components/Dialog/Dialog';
import type { IconName } from '../../components/Icon';
import { useAppDispatch } from '../../store/hooks';
import { type ShareFormat, shareRoute } from '../../store/share/shareRoute';

const SHARE_CHOICES: { format: ShareFormat; icon: IconName }[] = [
    { format: 'text', icon: 'message-text-outline' },
    { format: 'gpx', icon: 'map-marker-path' },
];

export function ShareButton(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const closeDialog = (): void => setIsDialogOpen(false);

    return (
        <>
            <SquareButton
                icon="share-variant"
                label={t('share.title')}
                color="action"
                background="surface"
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <Dialog
                    title={t('share.title')}
                    onDismiss={closeDialog}
                    actions={<CancelButton onPress={closeDialog} />}
                >
                    {SHARE_CHOICES.map(({ format, icon }) => (
                        <ListRow
                            key={format}
                            icon={icon}
                            label={t(`share.${format}.label`)}
                            detail={t(`share.${format}.detail`)}
                            onPress={() => {
                                closeDialog();
                                void dispatch(shareRoute(format));
                            }}
                        />
                    ))}
                </Dialog>
            )}
        </>
    );
}

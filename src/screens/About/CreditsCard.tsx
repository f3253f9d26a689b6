import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Controls/Touchable';
import { Icon } from '../../components/Icon';
import { useAppDispatch } from '../../store/hooks';
import { openLink } from '../../store/links/openLink';
import { useStyles } from '../../theme/theme';
import {
    type Credit,
    ELEVATION_CREDITS,
    FONT_CREDITS,
    LICENSE_URLS,
    MAP_CREDITS,
    TRACK_CREDITS,
    WALKING_TIME_PUBLISHERS,
} from './credits';
import { createStyles } from './styles';

/** A credit with a licence links to the text of that licence. */
function CreditRow({ name, license }: Credit): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();

    if (!license) {
        return (
            <AppText variant="bodySmall" style={styles.credit}>
                {name}
            </AppText>
        );
    }
    return (
        <Touchable
            role="link"
            aria-label={`${name}. ${t('about.credits.openLicense', { license })}`}
            style={[styles.row, styles.credit, styles.licenseLink]}
            onPress={() => dispatch(openLink(LICENSE_URLS[license]))}
        >
            <View style={styles.fill}>
                <AppText variant="bodySmall">{name}</AppText>
                <AppText variant="caption" color="selectedText">
                    {license}
                </AppText>
            </View>
            <Icon name="open-in-new" size={18} color="selectedText" />
        </Touchable>
    );
}

interface CreditGroupProps extends PropsWithChildren {
    title: string;
    credits: readonly Credit[];
}

function CreditGroup({ title, credits, children }: CreditGroupProps): ReactElement {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.creditGroup}>
            <AppText variant="labelStrong" role="heading">
                {title}
            </AppText>
            {credits.map((credit) => (
                <CreditRow key={credit.name} {...credit} />
            ))}
            {children}
        </View>
    );
}

export function CreditsCard(): ReactElement {
    const { t } = useTranslation();
    return (
        <Card title={t('about.credits.title')}>
            <CreditGroup title={t('about.credits.map')} credits={MAP_CREDITS} />
            <CreditGroup title={t('about.credits.elevation')} credits={ELEVATION_CREDITS} />
            <CreditGroup
                title={t('about.credits.derived')}
                credits={[
                    { name: t('about.credits.network'), license: 'ODbL 1.0' },
                    { name: t('about.credits.relief'), license: 'CC BY-SA 4.0' },
                ]}
            />
            <CreditGroup
                title={t('about.credits.times')}
                credits={[{ name: t('about.credits.timesNote') }]}
            >
                <AppText variant="caption" color="textMuted">
                    {WALKING_TIME_PUBLISHERS.join(', ')}
                </AppText>
            </CreditGroup>
            <CreditGroup title={t('about.credits.tracks')} credits={TRACK_CREDITS} />
            <CreditGroup
                title={t('about.credits.provider')}
                credits={[{ name: t('about.credits.providerNames') }]}
            />
            <CreditGroup title={t('about.credits.fonts')} credits={FONT_CREDITS} />
        </Card>
    );
}

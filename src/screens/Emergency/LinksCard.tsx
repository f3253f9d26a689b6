import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/Controls/ListRow';
import { LINK_TOPICS, OFFICIAL_LINKS } from '../../domain/emergency/officialLinks';
import type { Country } from '../../domain/network/types';
import { useAppDispatch } from '../../store/hooks';
import { openLink } from '../../store/links/openLink';

const TOPIC_ICONS = { conditions: 'hiking', avalanches: 'snowflake-alert' } as const;

export function LinksCard({ countries }: { countries: readonly Country[] }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();

    return (
        <Card title={t('emergency.links.title')}>
            <AppText variant="bodySmall" color="textMuted">
                {t('emergency.links.note')}
            </AppText>
            <View>
                {countries.flatMap((country) =>
                    LINK_TOPICS.map((topic) => (
                        <ListRow
                            key={`${country}:${topic}`}
                            role="link"
                            icon={TOPIC_ICONS[topic]}
                            label={t(`emergency.links.${topic}`)}
                            detail={t(`common.side.${country}`)}
                            trailingIcon="open-in-new"
                            onPress={() => dispatch(openLink(OFFICIAL_LINKS[country][topic]))}
                        />
                    )),
                )}
            </View>
        </Card>
    );
}

import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Controls/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    categorySelected,
    IDEA_CATEGORIES,
    type IdeaCategory,
    selectIdeaCategory,
} from '../../store/ideas/ideasSlice';
import { useStyles } from '../../theme/theme';
import { CategoryPicture } from './CategoryPicture';
import { createStyles } from './styles';

/** Keeps the selected card in view. Each label has its line break in the catalogue. */
export function CategoryRow(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const selectedCategory = useAppSelector(selectIdeaCategory);
    const { width: windowWidth } = useWindowDimensions();
    const isMotionReduced = useReducedMotion();
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
    const centeringOffsetsRef = useRef(new Map<IdeaCategory, number>());

    function recordLayout(category: IdeaCategory, { x, width }: LayoutRectangle): void {
        const offset = Math.max(0, x + (width - windowWidth) / 2);
        centeringOffsetsRef.current.set(category, offset);
        if (category === selectedCategory) {
            scrollViewRef.current?.scrollTo({ x: offset, animated: false });
        }
    }

    function chooseCategory(category: IdeaCategory): void {
        dispatch(categorySelected(category));
        scrollViewRef.current?.scrollTo({
            x: centeringOffsetsRef.current.get(category),
            animated: !isMotionReduced,
        });
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            role="radiogroup"
            aria-label={t('ideas.category.label')}
            showsHorizontalScrollIndicator={false}
            style={styles.scrollRow}
            contentContainerStyle={styles.categories}
        >
            {IDEA_CATEGORIES.map((category) => {
                const label = t(`ideas.category.${category}`);
                const isSelected = category === selectedCategory;
                return (
                    <Touchable
                        key={category}
                        role="radio"
                        aria-label={label.replace('\n', ' ')}
                        aria-checked={isSelected}
                        style={[styles.category, isSelected && styles.selectedCategory]}
                        onLayout={(event) => recordLayout(category, event.nativeEvent.layout)}
                        onPress={() => chooseCategory(category)}
                    >
                        <View style={styles.categoryPicture}>
                            <CategoryPicture category={category} />
                        </View>
                        <AppText
                            variant="bodyStrong"
                            color={isSelected ? 'onAction' : 'text'}
                            style={styles.categoryLabel}
                        >
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}

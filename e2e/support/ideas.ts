import type { IdeaCategory } from '../../src/store/ideas/ideasSlice';
import { type AppDriver, expect } from './test';

export async function openIdeas(app: AppDriver, options?: Parameters<AppDriver['open']>[0]) {
    await app.open(options);
    await app.openSidePanelLink(app.t('ideas.title'));
    await getIdeaCards(app).first().waitFor();
}

export async function chooseCategory(app: AppDriver, category: IdeaCategory) {
    await app.chooseOption(app.t(`ideas.category.${category}`).replace('\n', ' '));
}

export function getIdeaCards(app: AppDriver) {
    return app.page.getByTestId('idea-card');
}

export function getIdeaCard(app: AppDriver, name: string) {
    return getIdeaCards(app).filter({ has: app.page.getByText(name, { exact: true }) });
}

export async function scrollIdeas(app: AppDriver, deltaY: number) {
    await app.page.mouse.move(10, 400);
    await app.page.mouse.wheel(0, deltaY);
}

/** The list mounts only the cards near the viewport, so this scrolls down until `name` is one. */
export async function scrollToIdeaCard(app: AppDriver, name: string) {
    const card = getIdeaCard(app, name);
    await expect(async () => {
        await scrollIdeas(app, 300);
        await expect(card).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await card.evaluate((element) => element.scrollIntoView());
    return card;
}

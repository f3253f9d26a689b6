import openApi from '../../server/openapi.json';
import { MAX_MESSAGE_LENGTH, MIN_MESSAGE_LENGTH } from '../../src/domain/feedback/feedbackItem';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';

const { FeedbackMessage, Slug, Version } = openApi.components.schemas;
const { dataVersion, points, sections } = loadBundledNetwork();

/** Includes one invalid text, so that a schema without a pattern fails the test. */
function expectAllAccepted(texts, { pattern }) {
    const expression = new RegExp(pattern);
    expect([...texts, 'ľ'].filter((text) => !expression.test(text))).toEqual(['ľ']);
}

it('has only point and section ids that the server accepts', () => {
    const ids = [...points, ...sections].map(({ id }) => id);

    expectAllAccepted(ids, Slug);
});

it('has a dataVersion that the server accepts', () => {
    expectAllAccepted([dataVersion], Version);
});

it('applies the message limits of the server', () => {
    expect(FeedbackMessage).toMatchObject({
        minLength: MIN_MESSAGE_LENGTH,
        maxLength: MAX_MESSAGE_LENGTH,
    });
});

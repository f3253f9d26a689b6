/**
 * Runs in the page. Imitates the phone's text size setting by scaling the font rules that
 * react-native-web inserts. Icons are sized inline and keep their size, as on a phone.
 */
export function scaleFonts(fontScale: number) {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
        const scaledRule = rule.replace(
            /(font-size|line-height):([\d.]+)px/g,
            (_, property, size) => `${property}:${size * fontScale}px`,
        );
        return insertRule.call(this, scaledRule, index);
    };
}

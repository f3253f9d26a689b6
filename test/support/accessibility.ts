import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'tab'];

/** A Pressable gives its host view `onClick`. */
function isControl({ type, props }) {
    return type === 'TextInput' || props.onClick !== undefined;
}

function hasControlRole({ type, props }) {
    return type === 'TextInput' || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);
}

/** Without a label, a screen reader speaks the content that is not hidden from it. */
function getSpokenText(node) {
    if (typeof node === 'string') {
        return node;
    }
    if (isHiddenFromAccessibility(node)) {
        return '';
    }
    const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
    return label ?? node.children.map(getSpokenText).join('');
}

/** Returns the controls that a screen reader can reach. */
export function listControls() {
    return screen.container
        .queryAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
        .map((element) => ({
            label: getSpokenText(element).trim(),
            hasRole: hasControlRole(element),
        }));
}

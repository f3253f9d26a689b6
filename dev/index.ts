import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { DesktopFrame, MIN_DESKTOP_WIDTH } from './DesktopFrame';
import { createPreviewServices } from './previewServices';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

// A phone draws no focus outline around a text input.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none; }</style>');

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
    registerRootComponent(DesktopFrame);
} else {
    suppressClickAfterDrag();
    const services = createPreviewServices(new URLSearchParams(window.location.search));
    registerRootComponent(() => createElement(App, { services }));
}

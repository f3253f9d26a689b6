import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { DesktopFrame, MIN_DESKTOP_WIDTH } from './DesktopFrame';
import { createPreviewServices } from './previewServices';

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
    registerRootComponent(DesktopFrame);
} else {
    const services = createPreviewServices(new URLSearchParams(window.location.search));
    registerRootComponent(() => createElement(App, { services }));
}

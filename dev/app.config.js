import { createAppConfig } from '../app.config.js';

const config = createAppConfig('../assets');

export default {
    ...config,
    name: 'Swellback Dev',
    platforms: [...config.platforms, 'web'],
    web: { output: 'single', favicon: config.icon },
};

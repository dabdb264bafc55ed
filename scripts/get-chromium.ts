// Downloads Playwright's Chromium, unless this machine already has one.
import { execSync } from 'node:child_process';

import { findChromium } from './chromium';

if (!findChromium()) execSync('npx playwright install --with-deps chromium', { stdio: 'inherit' });

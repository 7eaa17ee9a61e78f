#!/usr/bin/env node
// The `seating-planner` command: the app's web build and the gift server, on one port.
import { join } from 'node:path';

import { launch } from './launch';

// The package holds this file, bundled, beside the web build.
void launch('Seating Planner', process.env.WEB_ROOT || join(__dirname, 'web'));

// `npm run server`: the gift API and the guests' page.
import { launch } from './launch';

void launch('Gift server');

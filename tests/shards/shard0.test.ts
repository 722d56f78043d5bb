import { defineShard } from './defineShard';

defineShard(0);

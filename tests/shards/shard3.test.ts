import { defineShard } from './defineShard';

defineShard(3);

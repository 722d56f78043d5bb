import { defineShard } from './defineShard';

defineShard(1);

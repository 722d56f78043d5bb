import { defineShard } from './defineShard';

defineShard(2);

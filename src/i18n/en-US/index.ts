import { alerts } from './alerts';
import { ask } from './ask';
import { auth } from './auth';
import { brokers } from './brokers';
import { common } from './common';
import { errors } from './errors';
import { goals } from './goals';
import { ideas } from './ideas';
import { orders } from './orders';
import { portfolio } from './portfolio';
import { research } from './research';
import { settings } from './settings';

export const enUS = { alerts, ask, auth, brokers, common, errors, goals, ideas, orders, portfolio, research, settings };

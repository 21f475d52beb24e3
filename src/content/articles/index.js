import { ACTION_PLAN } from './actionPlan';
import { ANXIETY } from './anxiety';
import { CAREGIVERS } from './caregivers';
import { CAR_TRAVEL } from './carTravel';
import { COPD_BASICS } from './copdBasics';
import { ENERGY_CONSERVATION } from './energyConservation';
import { EXACERBATIONS } from './exacerbations';
import { EXERCISE } from './exercise';
import { FLYING } from './flying';
import { INHALER_BASICS } from './inhalerBasics';
import { MEALS } from './meals';
import { OXIMETER } from './oximeter';
import { OXYGEN_BASICS } from './oxygenBasics';
import { OXYGEN_DAILY_LIFE } from './oxygenDailyLife';
import { OXYGEN_SAFETY } from './oxygenSafety';
import { PULMONARY_REHABILITATION } from './pulmonaryRehabilitation';
import { QUIT_SMOKING } from './quitSmoking';
import { SLEEP } from './sleep';
import { SMOKE_AND_WEATHER } from './smokeAndWeather';
import { SODIUM } from './sodium';
import { SPUTUM } from './sputum';
import { TRIP_PLANNING } from './tripPlanning';
import { VACCINES } from './vaccines';
import { WEIGHT_AND_PROTEIN } from './weightAndProtein';

/** In reading order. docs/content-review.md describes the fields. */
export const ARTICLES = [
  COPD_BASICS,
  EXACERBATIONS,
  ACTION_PLAN,
  INHALER_BASICS,
  SPUTUM,
  OXYGEN_BASICS,
  OXYGEN_SAFETY,
  OXIMETER,
  OXYGEN_DAILY_LIFE,
  MEALS,
  WEIGHT_AND_PROTEIN,
  SODIUM,
  TRIP_PLANNING,
  FLYING,
  CAR_TRAVEL,
  QUIT_SMOKING,
  VACCINES,
  PULMONARY_REHABILITATION,
  EXERCISE,
  ENERGY_CONSERVATION,
  ANXIETY,
  SLEEP,
  SMOKE_AND_WEATHER,
  CAREGIVERS,
];

export function listArticlesByTopic(topicId) {
  return ARTICLES.filter(article => article.topicId === topicId);
}

export function findArticle(articleId) {
  return ARTICLES.find(article => article.id === articleId);
}

/** Returns undefined for the last article of a topic. */
export function findNextArticle(article) {
  const topicArticles = listArticlesByTopic(article.topicId);
  return topicArticles[topicArticles.indexOf(article) + 1];
}

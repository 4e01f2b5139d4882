export { ResourceList } from './ResourceList';
export { ResourceScroll } from './ResourceScroll';

export interface IdService {
  createId(): string;
}

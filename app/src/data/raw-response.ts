export interface RawResponse {
  status: number;
  body: string;
}

import { ApiError, isErrorKind } from '@/api/http/api-error';
import type { AccessTokenSource } from '@/api/http/client';
import type { components } from '@/api/schema';

export type TokenPair = components['schemas']['TokenPair'];

type TokenManagerOptions = {
  requestTokens(refreshToken: string): Promise<TokenPair>;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Called when the server refuses the refresh token, and for no other failure. */
  onExpired(): Promise<void>;
};

/** Holds one session's tokens and refreshes them once for all concurrent requests. */
export class TokenManager implements AccessTokenSource {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private tokens: TokenPair,
    private readonly options: TokenManagerOptions,
  ) {}

  getRefreshToken(): string {
    return this.tokens.refresh_token;
  }

  replaceTokens(tokens: TokenPair): void {
    this.tokens = tokens;
  }

  async withAccessToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    const usedTokens = this.tokens;

    try {
      return await send(usedTokens.access_token);
    } catch (error) {
      if (!isErrorKind(error, 'unauthenticated')) {
        throw error;
      }
    }

    // Another request may have refreshed the tokens while this one was in flight.
    if (this.tokens === usedTokens) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }

    return send(this.tokens.access_token);
  }

  private async refreshTokens(): Promise<void> {
    try {
      const tokens = await this.options.requestTokens(this.tokens.refresh_token);

      // Using the new pair invalidates the stored one, so it is saved first.
      await this.options.saveTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (isErrorKind(error, 'unauthenticated')) {
        await this.options.onExpired();
        throw error;
      }

      // The request itself was not refused, so its caller may repeat it.
      throw isErrorKind(error, 'network', 'timeout', 'rate_limited')
        ? error
        : new ApiError('server', 'Token refresh failed', { cause: error });
    }
  }
}

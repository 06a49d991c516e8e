import { Controller, Query } from '@nestjs/common';
import type { Place, QueryOf, ReplyOf } from '@noonwatt/core/contract';
import { Handles } from '../http/index.ts';
import { PostcodesService } from './postcodes.service.ts';

@Controller()
export class PostcodesController {
  constructor(private readonly postcodes: PostcodesService) {}

  @Handles('listPostcodeCountries')
  listCountries(): Promise<ReplyOf<'listPostcodeCountries'>> {
    return this.postcodes.listCountries();
  }

  @Handles('findPostcode')
  find(@Query() query: QueryOf<'findPostcode'>): Promise<Place> {
    return this.postcodes.find(query);
  }
}

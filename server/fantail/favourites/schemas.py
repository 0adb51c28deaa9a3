from marshmallow import fields

from fantail.api.schemas import Id, PageSchema
from fantail.favourites.print_names import MAX_PRINT_NAME_LENGTH
from fantail.tickets.schemas import SelectionSchema


class FavouriteRequestSchema(SelectionSchema):
    # `normalise_print_name` checks the length and characters, and has its own error codes.
    print_name = fields.String(
        load_default=None,
        metadata={
            "description": f"Games main and order only. At most {MAX_PRINT_NAME_LENGTH} code "
            "points after normalisation."
        },
    )


class FavouriteSchema(SelectionSchema):
    id = Id(required=True)
    player_id = Id(required=True)
    print_name = fields.String(required=True, allow_none=True)
    store_code = fields.String(required=True)
    cost_cents = fields.Integer(required=True, metadata={"description": "For one draw."})
    created_at = fields.DateTime(required=True)


class FavouritePageSchema(PageSchema):
    items = fields.List(fields.Nested(FavouriteSchema), required=True)

from marshmallow import fields

from fantail.tickets.schemas import SelectionSchema


class PaperTicketSchema(SelectionSchema):
    serial = fields.String(required=True)
    validation_code = fields.String(required=True)
    print_name = fields.String(required=True, allow_none=True)
    draw_ids = fields.List(fields.String(), required=True)
    cost_cents = fields.Integer(required=True)
